/** An error that the app turns into words by its `code`; `details` fill the message in. */
export class CodedError extends Error {
  constructor(code, details = {}) {
    super(details.path ? `${code} at ${details.path.join('.')}` : code);
    Object.assign(this, details, { code });
  }
}
