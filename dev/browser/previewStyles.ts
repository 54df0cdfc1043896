const PREVIEW_CSS = `
  [role='switch'] > [aria-hidden] > div > div:nth-child(2) { background: #fff !important; }
  [role='switch'] input { display: none; }
  option { color: CanvasText; }
  input:focus, textarea:focus { outline: none; }
  dialog { width: 270px; padding: 20px 0 0; border: 0; border-radius: 16px; text-align: center; font: 13px system-ui; }
  dialog::backdrop { background: #0006; }
  dialog h2 { margin: 0 16px 6px; font-size: 17px; }
  dialog p { margin: 0 16px 16px; white-space: pre-line; }
  dialog button { width: 100%; min-height: 44px; border: 0; border-top: 1px solid #8884; outline: none; background: none; color: light-dark(#1f66d6, #6aa9ff); font: 17px system-ui; }
  dialog button.destructive { color: light-dark(#c62828, #ff7b72); }
`;

/** Makes the browser's own controls resemble a phone's. */
export function installPreviewStyles(): void {
  document.head.append(
    Object.assign(document.createElement('style'), { textContent: PREVIEW_CSS }),
  );
}
