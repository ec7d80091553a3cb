import type { AppDriver } from './app-driver';

/** Answers the file chooser that the "Photos" or "PDF" button opens. */
export async function chooseFile(app: AppDriver, source: string, name: string, buffer: Buffer) {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tapButton(source),
  ]);
  await fileChooser.setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

export async function fillCredentialFields(app: AppDriver) {
  await app.fillField('Number', '018452');
  await app.pickValue('Expiry date', '2027-12-31');
}
