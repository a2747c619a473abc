import { defineRoute, type Route } from './defineRoute.js';
import { individualLessons } from '../models/lessons.js';
import { requireClubCoach, requireLessonCoach, requirePackageCoach } from '../policies/clubs.js';
import { requireMembershipRowAccess } from '../policies/memberships.js';
import { idParamsSchema } from '../schemas/common.js';
import {
  createLessonInputSchema,
  lessonDetailsSchema,
  lessonPreviewQuerySchema,
  lessonPreviewSchema,
  lessonSchema,
  lessonStudentListSchema,
  lessonStudentQuerySchema,
  updateLessonInputSchema,
} from '../schemas/lessons.js';
import { createLessons, updateLesson } from '../services/lessons/lessonChanges.js';
import { previewLessons } from '../services/lessons/lessonPreview.js';
import { getLessonDetails } from '../services/lessons/lessonQueries.js';
import { listLessonStudents } from '../services/lessons/lessonStudents.js';

export const lessonRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/clubs/:id/lesson-students',
    operationId: 'listLessonStudents',
    summary: 'List the students who take individual lessons',
    params: idParamsSchema,
    query: lessonStudentQuerySchema,
    response: lessonStudentListSchema,
    authorize: (context, { params }) => requireClubCoach(context, params.id),
    handle: (context, { params, query }) => listLessonStudents(context, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/packages/:id/lesson-preview',
    operationId: 'previewLessons',
    summary: 'Calculate the charges and conflicts of lessons before they are scheduled or moved',
    params: idParamsSchema,
    query: lessonPreviewQuerySchema,
    response: lessonPreviewSchema,
    authorize: (context, { params }) => requirePackageCoach(context, params.id),
    handle: (context, { params, query }) => previewLessons(context, params.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/lessons',
    operationId: 'createLesson',
    summary: 'Schedule one lesson, or several weekly; returns the first',
    body: createLessonInputSchema,
    response: lessonSchema,
    status: 201,
    authorize: (context, { body }) => requirePackageCoach(context, body.packageId),
    handle: (context, { body }) => createLessons(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/lessons/:id',
    operationId: 'getLesson',
    summary: "Get a lesson's details",
    params: idParamsSchema,
    response: lessonDetailsSchema,
    authorize: (context, { params }) =>
      requireMembershipRowAccess(context, individualLessons, params.id),
    handle: (context, { params }) => getLessonDetails(context, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/lessons/:id',
    operationId: 'updateLesson',
    summary: 'Move, cancel or restore a lesson, or mark it held or missed',
    params: idParamsSchema,
    body: updateLessonInputSchema,
    response: lessonSchema,
    authorize: (context, { params }) => requireLessonCoach(context, params.id),
    handle: (context, { params, body }) => updateLesson(context, params.id, body),
  }),
];
