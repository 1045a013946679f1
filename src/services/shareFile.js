// Hands the user the file that `fill` writes. If anything fails, no part of it is left behind.
export async function shareFile({ device }, name, mimeType, fill) {
  const file = await device.files.create(name, mimeType);
  try {
    const result = await fill(file);
    await file.share();
    return result;
  } catch (error) {
    await file.discard();
    throw error;
  }
}
