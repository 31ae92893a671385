/** Simulates the dialer and the share sheet in a browser. It does nothing without a DOM. */
export function showSystemDialog(message: string, html?: string): void {
  if (typeof document === 'undefined') {
    return;
  }
  const dialog = document.createElement('dialog');
  dialog.style.cssText = 'border: 0; border-radius: 16px; font: 16px/48px sans-serif';
  dialog.onclose = () => dialog.remove();

  const closeButton = document.createElement('button');
  closeButton.textContent = 'Back to Pipkin';
  closeButton.style.cssText = 'font: inherit; margin-left: 16px; padding: 0 16px';
  closeButton.onclick = () => dialog.close();
  dialog.append(message, closeButton);

  if (html !== undefined) {
    const frame = document.createElement('iframe');
    frame.title = message;
    frame.srcdoc = html;
    frame.style.cssText = 'border: 0; display: block; height: 78vh; margin-top: 16px; width: 740px';
    dialog.append(frame);
  }
  document.body.append(dialog);
  dialog.showModal();
}
