import { defineRoute, defineUploadRoute, type Route } from './defineRoute.js';
import { requireClubCoach } from '../policies/clubs.js';
import { allowSignedInUser } from '../policies/users.js';
import { idParamsSchema } from '../schemas/common.js';
import { clubPhotoParamsSchema, photoOrderSchema, photoSchema } from '../schemas/photos.js';
import { addClubPhoto, deleteClubPhoto, reorderClubPhotos } from '../services/photos/clubPhotos.js';
import { deleteProfilePhoto, setProfilePhoto } from '../services/photos/profilePhoto.js';

const UPLOAD_LIMITS = {
  maxFileMegabytes: 10,
  rateLimit: { name: 'photo_upload', maxRequestCount: 100, windowSeconds: 3_600 },
};

export const photoRoutes: Route[] = [
  defineUploadRoute({
    method: 'post',
    path: '/clubs/:id/photos',
    operationId: 'addClubPhoto',
    summary: 'Append a JPEG, PNG or WebP photo to a club',
    params: idParamsSchema,
    response: photoSchema,
    status: 201,
    ...UPLOAD_LIMITS,
    authorize: (context, { params }) => requireClubCoach(context, params.id),
    handle: (context, { params, file }) => addClubPhoto(context, params.id, file.content),
  }),
  defineRoute({
    method: 'put',
    path: '/clubs/:id/photos/order',
    operationId: 'reorderClubPhotos',
    summary: 'Reorder the photos of a club',
    params: idParamsSchema,
    body: photoOrderSchema,
    authorize: (context, { params }) => requireClubCoach(context, params.id),
    handle: (context, { params, body }) => reorderClubPhotos(context, params.id, body.photoIds),
  }),
  defineRoute({
    method: 'delete',
    path: '/clubs/:id/photos/:photoId',
    operationId: 'deleteClubPhoto',
    summary: 'Delete a photo of a club with its files',
    params: clubPhotoParamsSchema,
    authorize: (context, { params }) => requireClubCoach(context, params.id),
    handle: (context, { params }) => deleteClubPhoto(context, params.id, params.photoId),
  }),
  defineUploadRoute({
    method: 'put',
    path: '/me/photo',
    operationId: 'setProfilePhoto',
    summary: 'Set or replace the profile photo of the caller',
    response: photoSchema,
    ...UPLOAD_LIMITS,
    authorize: allowSignedInUser,
    handle: (context, { file }) => setProfilePhoto(context, file.content),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/photo',
    operationId: 'deleteProfilePhoto',
    summary: 'Delete the profile photo of the caller',
    authorize: allowSignedInUser,
    handle: (context) => deleteProfilePhoto(context),
  }),
];
