import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { strings } from '@/ui/strings';

import { OptionButton } from './OptionButton';
import { selectMaxZoom, selectZoomFactor, zoomRequested } from '../session/cameraSlice';

const ZOOM_STOPS = [2, 4];

const roundZoom = (zoomFactor: number) => Math.round(zoomFactor * 10) / 10;

/** Shows the zoom, and steps through fixed stops for those who cannot pinch. */
export function ZoomButton() {
  const dispatch = useAppDispatch();
  const zoomFactor = useAppSelector((state) => roundZoom(selectZoomFactor(state)));
  const maxZoom = roundZoom(useAppSelector(selectMaxZoom));
  if (maxZoom === 1) return null;
  const stops = ZOOM_STOPS.map((stop) => Math.min(stop, maxZoom));
  return (
    <OptionButton
      name={strings.camera.zoom}
      valueText={strings.camera.formatZoom(zoomFactor)}
      onPress={() => dispatch(zoomRequested(stops.find((stop) => stop > zoomFactor) ?? 1))}
    />
  );
}
