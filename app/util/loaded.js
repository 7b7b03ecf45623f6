import { CodedError } from '@weekly-timetable/core';

/** For a part of the app that loads when first used. In a browser that can take the network. */
export const loaded = (loading) => loading.catch(() => Promise.reject(new CodedError('notLoaded')));
