import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { createClub, createUser } from '../support/factories.js';
import { listUploadedFiles, requestAnonymously, requestAs } from '../support/testServer.js';

function createImage(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

const SMALL_JPEG = await createImage().jpeg().toBuffer();

function uploadClubPhoto(club, content = SMALL_JPEG) {
  return requestAs(club.owner)
    .post(`/clubs/${club.id}/photos`)
    .attach('file', content, 'photo.jpg');
}

function uploadProfilePhoto(user) {
  return requestAs(user).put('/me/photo').attach('file', SMALL_JPEG, 'photo.jpg');
}

async function createPhotoIds(club, photoCount) {
  const photoIds = [];
  while (photoIds.length < photoCount) photoIds.push((await uploadClubPhoto(club)).body.id);
  return photoIds;
}

async function listPhotoIds(club) {
  const { body } = await requestAnonymously().get(`/clubs/${club.id}`);
  return body.photos.map((photo) => photo.id);
}

function downloadFile(url) {
  return requestAnonymously().get(new URL(url).pathname);
}

async function readMetadata(url) {
  return sharp((await downloadFile(url)).body).metadata();
}

describe('POST /clubs/:id/photos', () => {
  it('stores a resized WebP image and a thumbnail', async () => {
    const content = await createImage(2000, 1000).png().toBuffer();

    const { body } = await uploadClubPhoto(await createClub(), content);

    expect(await readMetadata(body.url)).toMatchObject({
      format: 'webp',
      width: 1600,
      height: 800,
    });
    expect(await readMetadata(body.thumbnailUrl)).toMatchObject({ width: 480, height: 240 });
  });

  it('applies the EXIF orientation', async () => {
    const content = await createImage(40, 30).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    const { body } = await uploadClubPhoto(await createClub(), content);

    expect(await readMetadata(body.url)).toMatchObject({ width: 30, height: 40 });
  });

  it('strips EXIF data', async () => {
    const content = await createImage()
      .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
      .jpeg()
      .toBuffer();

    const { body } = await uploadClubPhoto(await createClub(), content);

    expect((await readMetadata(body.url)).exif).toBeUndefined();
  });

  it('serves the file with an immutable cache header', async () => {
    const { body } = await uploadClubPhoto(await createClub());

    const { headers } = await downloadFile(body.url);

    expect(headers['cache-control']).toBe('public, max-age=31536000, immutable');
  });

  it.each([
    ['text', Buffer.from('not an image')],
    ['an empty file', Buffer.alloc(0)],
    ['a truncated JPEG', SMALL_JPEG.subarray(0, 200)],
    ['SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ])('returns 422 for %s', async (_description, content) => {
    const response = await uploadClubPhoto(await createClub(), content);

    expect([response.status, response.body.code]).toEqual([422, 'photo_invalid']);
  });

  it('returns 413 for a file over 10 MB', async () => {
    const response = await uploadClubPhoto(await createClub(), Buffer.alloc(10 * 1024 * 1024 + 1));

    expect([response.status, response.body.message]).toEqual([
      413,
      'The file is larger than 10 MB',
    ]);
  });

  it('stores ten of twelve parallel uploads', async () => {
    const club = await createClub();

    const responses = await Promise.all(Array.from({ length: 12 }, () => uploadClubPhoto(club)));

    expect(responses.flatMap(({ body }) => body.code ?? [])).toEqual([
      'photo_limit_reached',
      'photo_limit_reached',
    ]);
    expect(await listUploadedFiles()).toHaveLength(20);
  });
});

describe('PUT /clubs/:id/photos/order', () => {
  function reorderPhotos(club, photoIds) {
    return requestAs(club.owner).put(`/clubs/${club.id}/photos/order`).send({ photoIds });
  }

  it('reorders the photos', async () => {
    const club = await createClub();
    const [firstId, secondId, thirdId] = await createPhotoIds(club, 3);

    await reorderPhotos(club, [thirdId, firstId, secondId]).expect(204);

    expect(await listPhotoIds(club)).toEqual([thirdId, firstId, secondId]);
  });

  it('returns 422 when photoIds is not a permutation', async () => {
    const club = await createClub();
    const [firstId] = await createPhotoIds(club, 2);

    expect((await reorderPhotos(club, [firstId, firstId])).body.code).toBe('photo_order_outdated');
  });
});

describe('DELETE /clubs/:id/photos/:photoId', () => {
  function deletePhoto(club, photoId) {
    return requestAs(club.owner).delete(`/clubs/${club.id}/photos/${photoId}`);
  }

  it('deletes the files', async () => {
    const club = await createClub();
    const [photoId] = await createPhotoIds(club, 1);

    await deletePhoto(club, photoId).expect(204);

    expect(await listUploadedFiles()).toEqual([]);
  });

  it('keeps the next upload last', async () => {
    const club = await createClub();
    const [firstId, secondId, thirdId] = await createPhotoIds(club, 3);
    await deletePhoto(club, firstId);
    await deletePhoto(club, secondId);

    const [fourthId] = await createPhotoIds(club, 1);

    expect(await listPhotoIds(club)).toEqual([thirdId, fourthId]);
  });

  it('returns 404 for a photo of another club', async () => {
    const [photoId] = await createPhotoIds(await createClub(), 1);

    expect((await deletePhoto(await createClub(), photoId)).status).toBe(404);
  });
});

describe('/me/photo', () => {
  it('deletes the files of the replaced photo', async () => {
    const user = await createUser();
    await uploadProfilePhoto(user);

    const { body } = await uploadProfilePhoto(user);

    expect(await listUploadedFiles()).toEqual([
      `${body.id}-full.webp`,
      `${body.id}-thumbnail.webp`,
    ]);
  });

  it('deletes the files of a removed photo', async () => {
    const user = await createUser();
    await uploadProfilePhoto(user);

    await requestAs(user).delete('/me/photo').expect(204);

    expect(await listUploadedFiles()).toEqual([]);
  });
});
