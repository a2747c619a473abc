import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import * as icons from '@mdi/js';
import { kebabCase } from 'es-toolkit';

import { type Poster, renderPoster } from './posters.js';
import type { SeedContext, SeedData } from './types.js';
import type { Activity } from '../../src/locales/activities.js';
import { clubPhotos } from '../../src/models/clubs.js';
import { MAX_CLUB_PHOTO_COUNT } from '../../src/schemas/photos.js';
import { type EncodedPhoto, encodePhoto } from '../../src/services/photos/photoEncoding.js';
import { writePhotoFiles } from '../../src/services/photos/photoFiles.js';

/** Clubs of the other activities have no photos, and display the app's placeholder. */
const POSTERS_BY_ACTIVITY: Record<string, Poster[]> = {
  dance: [
    [icons.mdiDanceBallroom, 'purple', 'rays'],
    [icons.mdiHumanFemaleDance, 'red', 'rings'],
    [icons.mdiShoeSneaker, 'teal', 'squares'],
    [icons.mdiTrophy, 'blue', 'rays'],
  ],
  swimming: [
    [icons.mdiSwim, 'blue', 'waves'],
    [icons.mdiPool, 'teal', 'squares'],
    [icons.mdiMedal, 'orange', 'rays'],
  ],
  english: [
    [icons.mdiForum, 'red', 'rings'],
    [icons.mdiBookOpenPageVariant, 'blue', 'rays'],
  ],
  pottery: [[icons.mdiCoffee, 'orange', 'rings']],
  football: [[icons.mdiSoccer, 'green', 'squares']],
  karate: [[icons.mdiKarate, 'red', 'rays']],
  robotics: [[icons.mdiRobot, 'teal', 'squares']],
  painting: [[icons.mdiPalette, 'orange', 'waves']],
  tennis: [[icons.mdiTennis, 'green', 'rings']],
  science: [[icons.mdiAtom, 'blue', 'rings']],
  basketball: [[icons.mdiBasketball, 'orange', 'rays']],
  guitar: [[icons.mdiGuitarElectric, 'red', 'waves']],
  yoga: [[icons.mdiMeditation, 'teal', 'rings']],
  singing: [[icons.mdiMicrophoneVariant, 'purple', 'waves']],
  hiking: [[icons.mdiImageFilterHdr, 'green', 'rays']],
} satisfies Partial<Record<Activity, Poster[]>>;

/** Encodes the images in `directory` whose file names contain `activity` in kebab case. */
async function loadPhotos(directory: string, activity: string): Promise<EncodedPhoto[]> {
  const fileNames = (await readdir(directory))
    .filter((name) => /\.(jpe?g|png|webp)$/i.test(name) && name.includes(kebabCase(activity)))
    .slice(0, MAX_CLUB_PHOTO_COUNT);
  return Promise.all(
    fileNames.map(async (name) => encodePhoto(await readFile(join(directory, name)))),
  );
}

function createPhotos(activity: string): Promise<EncodedPhoto[]> {
  const directory = process.env.SEED_PHOTO_DIRECTORY;
  if (directory) return loadPhotos(directory, activity);
  return Promise.all((POSTERS_BY_ACTIVITY[activity] ?? []).map(renderPoster));
}

export async function seedPhotos(context: SeedContext, seed: SeedData): Promise<void> {
  const createdAt = context.clock.getNow();
  const rows: (typeof clubPhotos.$inferInsert)[] = [];
  await Promise.all(
    seed.clubs.all.map(async ({ id: clubId, activityAreas: [activity] }) => {
      const photos = activity ? await createPhotos(activity) : [];
      for (const [sortIndex, photo] of photos.entries()) {
        const id = randomUUID();
        await writePhotoFiles(context, id, photo);
        rows.push({ id, clubId, sortIndex, createdAt });
      }
    }),
  );
  if (rows.length > 0) await context.database.insert(clubPhotos).values(rows);
}
