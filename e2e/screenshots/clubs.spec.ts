import { mockPhotoPicker } from '../support/device';
import { waitForText } from '../support/elements';
import { createPublishedClub, getOwnClubId } from '../support/factories';
import { openScreen } from '../support/navigation';
import { defineScenes } from '../support/scenes';

const NEW_COACH = { roles: ['coach'], displayName: 'Оксана Гнатюк' };

async function openClubPage({ page, account, t }, searchText, tabName) {
  const { items } = await account.api.get(`/clubs?q=${encodeURIComponent(searchText)}`);
  await openScreen(page, 'Club', { clubId: items[0].id });
  await page.getByRole('tab', { name: t(`clubs.page.tabs.${tabName}`) }).click();
}

/** Opens a screen for the account's first club, and waits for the text of `textKey`. */
async function openOwnClubScreen(
  { page, account, t },
  screenName,
  textKey,
  getParams = (_club) => ({}),
) {
  const club = await account.api.get(`/clubs/${await getOwnClubId(account)}`);
  await openScreen(page, screenName, { clubId: club.id, ...getParams(club) });
  await waitForText(page, t(textKey), { exact: true });
}

async function openDraftClubScreen(scene, screenName, textKey, params = {}) {
  await scene.account.api.post('/clubs', {
    name: 'Школа дзюдо «Татамі»',
    categories: ['sport'],
    activityAreas: ['judo'],
  });
  await openOwnClubScreen(scene, screenName, textKey, () => params);
}

function openEditor(scene) {
  return openOwnClubScreen(scene, 'ClubEditor', 'photos.add');
}

async function openPhotoSourceSheet(scene) {
  await openEditor(scene);
  await scene.page.getByRole('button', { name: scene.t('photos.add') }).click();
  await waitForText(scene.page, scene.t('photos.takePhoto'), { exact: true });
}

function getPassTypeParams(club) {
  const [{ id, groupId }] = club.groups.flatMap((group) => group.passTypes);
  return { groupId, passTypeId: id };
}

defineScenes('clubs', [
  ...['groups', 'about', 'location'].map((tabName) => ({
    name: `page-${tabName}`,
    seedAccount: 'parent',
    openScene: (scene) => openClubPage(scene, 'плавання Дніпро', tabName),
  })),
  {
    name: 'page-without-photos',
    seedAccount: 'parent',
    openScene: (scene) => openClubPage(scene, 'Гамбіт', 'groups'),
  },
  {
    name: 'page-full-group',
    seedAccount: 'parent',
    async openScene(scene) {
      await openClubPage(scene, 'Ритм', 'groups');
      await scene.page
        .getByRole('button', { name: scene.t('clubs.page.joinWaitlist') })
        .first()
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'page-long-texts',
    newAccount: NEW_COACH,
    async openScene(scene) {
      const { club } = await createPublishedClub(scene.account, {
        clubValues: { name: 'Дитячо-юнацька школа олімпійського резерву з водних видів спорту' },
        groupValues: { name: 'Група спеціалізованої підготовки', priceMinor: 123_456_700 },
      });
      await openOwnClubScreen(scene, 'Club', 'clubs.page.apply');
      // Keeps the club out of the Discover scenes, which share this database.
      await scene.account.api.patch(`/clubs/${club.id}`, { published: false });
    },
  },
  {
    name: 'page-unpublished',
    newAccount: NEW_COACH,
    openScene: (scene) => openDraftClubScreen(scene, 'Club', 'clubs.page.unpublishedNote'),
  },
  {
    name: 'my-clubs',
    seedAccount: 'owner',
    openScene: (scene) => openOwnClubScreen(scene, 'MyClubs', 'clubs.published'),
  },
  {
    name: 'my-clubs-empty',
    newAccount: NEW_COACH,
    async openScene({ page, t }) {
      await openScreen(page, 'MyClubs');
      await waitForText(page, t('clubs.myClubs.emptyTitle'), { exact: true });
    },
  },
  {
    name: 'editor-new',
    newAccount: NEW_COACH,
    async openScene({ page, t }) {
      await openScreen(page, 'ClubEditor', {});
      await waitForText(page, t('clubs.fields.name'), { exact: true });
    },
  },
  {
    name: 'editor-draft',
    newAccount: NEW_COACH,
    openScene: (scene) => openDraftClubScreen(scene, 'ClubEditor', 'photos.add'),
  },
  { name: 'editor-published', seedAccount: 'owner', openScene: openEditor },
  ...['details', 'contacts', 'rules', 'payment'].map((section) => ({
    name: `section-${section}`,
    seedAccount: 'owner',
    openScene: (scene) =>
      openOwnClubScreen(scene, 'ClubSectionEditor', 'common.save', () => ({ section })),
  })),
  { name: 'photo-source', seedAccount: 'owner', openScene: openPhotoSourceSheet },
  {
    name: 'photo-permission-denied',
    seedAccount: 'owner',
    // Chromium denies every permission that is not listed.
    contextOptions: { permissions: [] },
    async openScene(scene) {
      await openPhotoSourceSheet(scene);
      await scene.page.getByRole('button', { name: scene.t('photos.takePhoto') }).click();
      await waitForText(scene.page, scene.t('photos.permission.camera.title'), { exact: true });
    },
  },
  {
    name: 'photo-actions',
    seedAccount: 'owner',
    async openScene(scene) {
      await openEditor(scene);
      await scene.page
        .getByRole('button', { name: scene.t('photos.position', { position: 2, total: '' }) })
        .click();
      await waitForText(scene.page, scene.t('photos.makeCover'), { exact: true });
    },
  },
  {
    name: 'photo-upload-failed',
    seedAccount: 'owner',
    async openScene(scene) {
      const { page, t } = scene;
      await page.route('**/clubs/*/photos', (route) => route.fulfill({ status: 500 }));
      mockPhotoPicker(page);
      await openPhotoSourceSheet(scene);
      await page.getByRole('button', { name: t('photos.chooseFromLibrary') }).click();
      await page.getByText(t('photos.uploadFailed')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'groups',
    seedAccount: 'owner',
    openScene: (scene) => openOwnClubScreen(scene, 'Groups', 'clubs.groups.add'),
  },
  {
    name: 'groups-empty',
    newAccount: NEW_COACH,
    openScene: (scene) => openDraftClubScreen(scene, 'Groups', 'clubs.groups.emptyTitle'),
  },
  {
    name: 'group-new',
    newAccount: NEW_COACH,
    openScene: (scene) => openDraftClubScreen(scene, 'GroupEditor', 'common.save'),
  },
  {
    name: 'group-schedule',
    seedAccount: 'owner',
    async openScene(scene) {
      await openOwnClubScreen(scene, 'GroupEditor', 'common.save', getPassTypeParams);
      await scene.page.getByText(scene.t('clubs.groupEditor.addSlot')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'individual-offer',
    newAccount: NEW_COACH,
    openScene: (scene) =>
      openDraftClubScreen(scene, 'GroupEditor', 'common.save', { groupType: 'individual' }),
  },
  {
    name: 'pass-type',
    seedAccount: 'owner',
    openScene: (scene) =>
      openOwnClubScreen(scene, 'PassTypeEditor', 'common.save', getPassTypeParams),
  },
]);
