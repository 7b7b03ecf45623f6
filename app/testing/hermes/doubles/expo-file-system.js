const texts = new Map();

export const Paths = { document: 'document', cache: 'cache' };

export class File {
  constructor(...parts) {
    this.uri = parts.join('/');
  }
  create = () => texts.set(this.uri, '');
  write = (text) => texts.set(this.uri, text);
  textSync = () => texts.get(this.uri);
}

export class Directory {}
