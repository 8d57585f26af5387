export default function reportSampleDirectory(): void {
  const mediaDirectory = process.env.MEDIA_DIRECTORY;
  console.log(
    mediaDirectory
      ? `tests/media/samples reads MEDIA_DIRECTORY (${mediaDirectory})`
      : 'MEDIA_DIRECTORY is not set, so tests/media/samples is not included',
  );
}
