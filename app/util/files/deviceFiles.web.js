export const takePickedBytes = ({ file }) => file.arrayBuffer();

export async function handOverJson(name, text) {
  const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
