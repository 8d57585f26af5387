export function setup(): void {
  const { MEDIA_DIRECTORY } = process.env;
  console.log(
    MEDIA_DIRECTORY
      ? `tests/media/samples reads MEDIA_DIRECTORY (${MEDIA_DIRECTORY})`
      : 'MEDIA_DIRECTORY is not set, so tests/media/samples is not included',
  );
}
