import { APP_LINK_BASE } from '../server';

export const WEEK_LINK = `${APP_LINK_BASE}week`;
