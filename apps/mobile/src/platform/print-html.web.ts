let frame: HTMLIFrameElement | undefined;

/** Prints from a frame of its own, since expo-print on the web prints the screen. */
export async function printHtml(html: string): Promise<void> {
  // Some browsers are still reading the frame when `print` returns, so it stays until the next one.
  frame?.remove();
  const page = Object.assign(document.createElement('iframe'), { srcdoc: html, inert: true });
  page.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame = page;
  await new Promise((resolve) => {
    page.addEventListener('load', resolve);
    document.body.append(page);
  });
  page.contentWindow?.print();
}
