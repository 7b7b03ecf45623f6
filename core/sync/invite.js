import { CodedError } from '../errors.js';
import { linkTo } from '../links.js';
import { cleanText, cutText } from '../text.js';
import { LIMITS } from '../timetable/schema.js';

// Chat apps end a link at these, and `encodeURIComponent` leaves them as they are.
const escapeMark = (mark) => `%${mark.charCodeAt(0).toString(16)}`;

/** The name travels in the link, so that it can be shown to someone who is signed out. */
export function encodeInviteLink({ inviteCode, name }, { baseUrl }) {
  const escaped = encodeURIComponent(name).replace(/[.!'()*~]/g, escapeMark);
  return linkTo(baseUrl, `join#code=${inviteCode}&name=${escaped}`);
}

// The longest name escapes to 480 characters. Composing a far longer run of accents takes seconds.
const LINK =
  /join\/?(?:\?[^#\s]{0,500})?(?:#|%23)code=([\w-]{22})(?:&name=([^\s&.!'()"<>]{0,480}))?/;
const BARE_CODE = /^([\w-]{22})$/;

function readName(escaped = '') {
  try {
    return cutText(cleanText(decodeURIComponent(escaped)), LIMITS.name);
  } catch {
    return '';
  }
}

/** `{ inviteCode, name }` from the link anywhere in `text`. A name that was cut off is empty. */
export function decodeInviteLink(text) {
  const [, inviteCode, name] = LINK.exec(text) ?? BARE_CODE.exec(text.trim()) ?? [];
  if (!inviteCode) throw new CodedError('notInviteLink');
  return { inviteCode, name: readName(name) };
}
