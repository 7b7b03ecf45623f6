import { File, Paths } from 'expo-file-system';

// Raise this when the snapshot changes shape. The file is only a copy, so it is rebuilt.
const VERSION = 2;

const snapshotFile = () => new File(Paths.document, 'widget-snapshot.json');

export function writeSnapshot(snapshot) {
  const file = snapshotFile();
  file.create({ overwrite: true });
  file.write(JSON.stringify({ version: VERSION, snapshot }));
}

/** Null when the file is missing, cut short or from another version. */
export function readSnapshot() {
  try {
    const { version, snapshot } = JSON.parse(snapshotFile().textSync());
    return version === VERSION ? snapshot : null;
  } catch {
    return null;
  }
}
