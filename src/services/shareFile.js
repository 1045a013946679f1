// Hands the user the file that `fill` writes, through the share sheet or in a `folder` that they
// chose. If anything fails, no part of it is left in the app.
export async function shareFile({ device }, name, mimeType, fill, folder) {
  const file = await device.files.create(name, mimeType);
  try {
    const result = await fill(file);
    await (folder ? file.saveIn(folder) : file.share());
    return result;
  } catch (error) {
    await file.discard();
    throw error;
  }
}
