import { request } from '../api/client';
import { newId } from '../api/new-id';
import { paths } from '../api/paths';
import { useSession } from '../session';
import { durable } from '../storage/durable';

const SLACK_SECONDS = 15;

// The last revision heard of, for each building.
const revisions = {};

/** What stands for this installation where a push vendor's token would. */
export async function deviceToken() {
  const token = (await durable.getItem('device')) ?? newId();
  await durable.setItem('device', token);
  return token;
}

/**
 * Asks the server what is new, for up to `wait` seconds. Gives the `notices` that this device has
 * not had yet, and the open building as `changed` if its books have moved.
 */
export async function fetchNews({ wait = 0, signal } = {}) {
  const { user, building, token } = useSession.getState();
  const key = `news:${user.id}`;
  const since = await durable.getItem(key);
  const revision = revisions[building?.id] ?? building?.revision;
  const params = { since, wait: since && wait, watch: building?.id, revision };
  const news = await request({
    url: paths.notifications,
    params,
    token,
    signal,
    timeout: (wait + SLACK_SECONDS) * 1000,
  });

  if (news.cursor !== since) await durable.setItem(key, news.cursor);
  revisions[building?.id] = news.revision;
  // A device that has just signed in starts from now, and does not replay the past.
  return {
    notices: since ? news.items.filter(({ read }) => !read) : [],
    changed: news.revision !== revision && building,
  };
}
