import type { ShareSheet } from '@platform/services/shareSheet';

const DIALOG_STYLE =
  'box-sizing:border-box;width:100%;max-width:430px;margin:auto auto 0;padding:16px;border:0;' +
  'border-radius:16px 16px 0 0;background:#f2f2f7;color:#111;font:15px Inter-Regular;display:grid;gap:12px';
const BUTTON_STYLE =
  'height:48px;border:0;border-radius:12px;background:#fff;color:#0057d9;font:17px Inter-SemiBold';

function showShareDialog(content: HTMLElement): Promise<void> {
  const dialog = Object.assign(document.createElement('dialog'), { ariaLabel: 'Share sheet' });
  const button = Object.assign(document.createElement('button'), { textContent: 'Done' });
  dialog.style.cssText = DIALOG_STYLE;
  button.style.cssText = BUTTON_STYLE;
  button.onclick = () => dialog.close();
  dialog.append(content, button);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise(resolve => {
    dialog.onclose = () => {
      dialog.remove();
      resolve();
    };
  });
}

export const browserShareSheet: ShareSheet = {
  shareText(message) {
    const paragraph = Object.assign(document.createElement('p'), { textContent: message });
    paragraph.style.cssText = 'white-space:pre-wrap;overflow-wrap:anywhere';
    return showShareDialog(paragraph);
  },
  shareJsonFile({ content, fileName }) {
    const href = URL.createObjectURL(
      new Blob([JSON.stringify(content, null, 2)], { type: 'application/json' }),
    );
    const download = `${fileName}.json`;
    return showShareDialog(
      Object.assign(document.createElement('a'), { href, download, textContent: download }),
    );
  },
  shareImage({ dataUri, fileName }) {
    const image = Object.assign(new Image(), { src: dataUri, alt: fileName });
    image.style.cssText = 'max-width:100%;max-height:60vh;margin:auto;border-radius:12px';
    return showShareDialog(image);
  },
};
