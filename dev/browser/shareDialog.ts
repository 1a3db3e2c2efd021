import type { SharedFile } from '../fakes/sharing';

/** Stands in for the system share sheet by showing the shared text or file. */
export function showShareDialog(content: string | SharedFile): void {
  const dialog = document.createElement('dialog');
  dialog.setAttribute('aria-label', 'Share sheet');
  dialog.style.cssText =
    'width:300px;border:0;border-radius:16px;padding:16px;font:14px sans-serif;white-space:pre-wrap;overflow-wrap:anywhere';
  const closeButton = document.createElement('button');
  closeButton.textContent = 'Close share sheet';
  closeButton.style.cssText = 'display:block;width:100%;height:44px;margin-bottom:12px';
  closeButton.addEventListener('click', () => dialog.close());
  dialog.addEventListener('close', () => dialog.remove());
  dialog.append(closeButton, typeof content === 'string' ? content : createFileLink(content));
  document.body.append(dialog);
  dialog.showModal();
}

function createFileLink({ name, mimeType, bytes }: SharedFile): HTMLAnchorElement {
  const href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
  const link = Object.assign(document.createElement('a'), { href, download: name });
  link.append(`Download ${name}`);
  if (mimeType.startsWith('image/')) {
    link.append(Object.assign(document.createElement('img'), { src: href, width: 300, alt: '' }));
  }
  return link;
}
