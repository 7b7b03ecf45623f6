import * as z from 'zod';

export const CREDENTIAL_LIMITS = { username: [2, 64], password: [8, 200] };

const sized = ([least, most]) =>
  z
    .string('required')
    .min(1, 'required')
    .max(most, 'tooLong')
    .normalize('NFKC')
    .min(least, 'tooShort');

const username = z
  .string('required')
  .trim()
  .pipe(sized(CREDENTIAL_LIMITS.username).regex(/^[\p{L}\p{M}\p{N}._@+-]*$/u, 'invalid'));
// Normalising can stretch a name. One that an earlier release let through still signs in.
const newUsername = username.refine(
  (name) => name.length <= CREDENTIAL_LIMITS.username[1],
  'tooLong',
);
const newPassword = sized(CREDENTIAL_LIMITS.password);
/** A guess of any length is just wrong, and an old password outlives a change of the rules. */
const secret = sized([1, CREDENTIAL_LIMITS.password[1]]);

/** The body of each account call, for its form and for the server. */
export const ACCOUNT_FORMS = {
  signup: z.object({ username: newUsername, password: newPassword }),
  signin: z.object({ username, password: secret }),
  recover: z.object({ username, recoveryCode: secret, password: newPassword }),
  password: z.object({ password: secret, newPassword }),
  recoveryCode: z.object({ password: secret }),
  delete: z.object({ password: secret }),
};
