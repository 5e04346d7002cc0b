import { MAX_MAP_ZOOM, MIN_MAP_ZOOM, type LatLng } from '@hantar/core';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import {
  isSameCamera,
  ISLAND_CENTRE,
  MapView,
  useMapPack,
  type Camera,
} from '../services/map/index.ts';
import { useTheme } from '../theme/index.ts';
import { RoundButton } from '../ui/index.ts';
import { MapBox } from './map/MapBox.tsx';
import { MapButtons } from './map/MapButtons.tsx';

interface PinMapProps {
  /** Where the pin is. Without a point, the map opens on the island. */
  point?: LatLng;
  /** Called when a drag, a tap or an arrow key has put the pin somewhere else. */
  onChange(point: LatLng): void;
  /** Must give the map a size. */
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

const ISLAND: Camera = { centre: ISLAND_CENTRE, zoom: 11 };
/** The starter map has main roads only, so a closer view of it would show nothing. */
const STREET_ZOOM = { full: 17, starter: 14.5 };
const PIN = { width: 36, height: 46 };

/** A pin fixed at the centre, under which a person moves the map. */
export function PinMap({ point, onChange, style, testID = 'pin-map' }: PinMapProps): ReactElement {
  const streetZoom = STREET_ZOOM[useMapPack()?.kind ?? 'starter'];
  const [camera, setCamera] = useState(point ? { centre: point, zoom: streetZoom } : ISLAND);
  const [givenPoint, setGivenPoint] = useState(point);
  const [handled, setHandled] = useState(false);
  // An engine may report a gesture and its end before React renders again.
  const gestured = useRef(false);

  const isAtPin = (centre: LatLng): boolean => isSameCamera(camera, { ...camera, centre });

  if (point?.lat !== givenPoint?.lat || point?.lng !== givenPoint?.lng) {
    setGivenPoint(point);
    if (point && !isAtPin(point)) {
      setCamera({ centre: point, zoom: Math.max(camera.zoom, streetZoom) });
    }
  }

  function moveTo(next: Camera): void {
    gestured.current = false;
    setHandled(false);
    setCamera(next);
    if (!isAtPin(next.centre)) onChange(next.centre);
  }

  function zoomBy(step: number): void {
    const zoom = Math.min(MAX_MAP_ZOOM, Math.max(MIN_MAP_ZOOM, Math.round(camera.zoom) + step));
    moveTo({ ...camera, zoom });
  }

  return (
    <MapBox style={style} testID={testID}>
      {(viewport) => (
        <>
          <MapView
            label="Map. Move it to put the pin on the address."
            mode="pick"
            viewport={viewport}
            camera={camera}
            keepClear={[camera.centre]}
            free={handled}
            onGesture={() => {
              gestured.current = true;
              setHandled(true);
            }}
            onSettle={(settled) => gestured.current && moveTo(settled)}
            onTap={(centre) => moveTo({ ...camera, centre })}
          />
          <CentrePin />
          <MapButtons bottomInset={0}>
            <RoundButton variant="floating" icon={Plus} label="Zoom in" onPress={() => zoomBy(1)} />
            <RoundButton
              variant="floating"
              icon={Minus}
              label="Zoom out"
              onPress={() => zoomBy(-1)}
            />
          </MapButtons>
        </>
      )}
    </MapBox>
  );
}

function CentrePin(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.pin}>
      <Svg {...PIN}>
        <Path
          d="M18 45C14 36 2 28 2 18a16 16 0 0 1 32 0c0 10-12 18-16 27Z"
          fill={colors.red.fill}
          stroke={colors.map.pinRing}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={18} cy={18} r={5.5} fill={colors.map.pinRing} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // The pin's tip marks the centre.
  pin: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    marginLeft: -PIN.width / 2,
    marginTop: -PIN.height,
    pointerEvents: 'none',
  },
});
