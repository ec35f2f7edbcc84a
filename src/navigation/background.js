import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { showNotices } from '../entities/notice';
import { usesArabicDigits } from '../shared/i18n/device';
import { createFormat } from '../shared/i18n/format';
import { i18n } from '../shared/i18n/i18next';
import { fetchNews } from '../shared/push/news';
import { restoreSaved } from './restore-saved';
import { useSession } from '../shared/session';
import { usePreferences } from '../shared/session/preferences';

const TASK = 'sullam-news';
// The shortest that either system allows. It may well wait longer.
const EVERY_MINUTES = 15;

async function showWhatIsNew() {
  await restoreSaved();
  if (!useSession.getState().token) return;
  const preferences = usePreferences.getState();
  const { language } = preferences;
  const format = createFormat({
    translate: i18n.getFixedT(language),
    language,
    arabicDigits: usesArabicDigits(preferences),
  });
  await showNotices(format, (await fetchNews()).notices);
}

// Defined as the bundle loads: the system may start it with no screen at all.
defineTask(TASK, () =>
  showWhatIsNew().then(
    () => BackgroundTaskResult.Success,
    () => BackgroundTaskResult.Failed,
  ),
);

export async function catchUpInBackground() {
  if ((await getStatusAsync()) === BackgroundTaskStatus.Available)
    await registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES });
}
