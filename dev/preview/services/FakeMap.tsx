import type { MapProps } from '@/lib/device/map';
import { DARK_COLORS, LIGHT_COLORS } from '@/shared/colors';
import type { Coordinates } from '@/shared/rules/distance';
import { useId, useState, type MouseEvent, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

const LIGHT_PALETTE = {
  land: '#E6EDE5',
  building: '#D9E2DA',
  park: '#CBE5C6',
  water: '#C3DDF2',
  street: '#FFFFFF',
  pin: LIGHT_COLORS.brand,
};

const DARK_PALETTE: typeof LIGHT_PALETTE = {
  land: '#182835',
  building: '#1E3140',
  park: '#1A3B33',
  water: '#143A57',
  street: '#31475A',
  pin: DARK_COLORS.brandAccent,
};

const DEGREES_PER_PIXEL = 0.00003;
const CENTER_OFFSET = { x: 0, y: 0 };

/** The tip is at the origin. */
const PIN_PATH = 'M0 0C-6-8-15-17-15-27a15 15 0 0 1 30 0C15-17 6-8 0 0Z';
const BUILDINGS_PATH = [
  'M44 42h38v22H44zM90 42h42v22H90zM44 108h26v40H44zM78 108h54v18H78zM158 108h44v40h-44z',
  'M210 108h42v22h-42zM280 42h50v22h-50zM338 42h36v36h-36zM280 176h36v44h-36zM324 176h50v20h-50z',
  'M158 176h94v20h-94zM158 252h40v36h-40zM206 252h46v20h-46zM280 252h94v18h-94zM280 108h60v18h-60z',
].join('');

interface Tap {
  coordinates: Coordinates;
  /** Pixels from the center of the map. */
  offset: typeof CENTER_OFFSET;
}

/** A drawn street grid, the same for all coordinates. */
export function FakeMap({
  coordinates,
  accessibilityLabel,
  onCoordinatesChange,
}: MapProps): ReactNode {
  const palette = useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  const patternId = useId();
  const [lastTap, setLastTap] = useState<Tap>();
  const pinOffset = lastTap?.coordinates === coordinates ? lastTap.offset : CENTER_OFFSET;

  function movePin({ currentTarget, clientX, clientY }: MouseEvent): void {
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    const offset = { x: clientX - left - width / 2, y: clientY - top - height / 2 };
    const tappedCoordinates = {
      lat: coordinates.lat - (offset.y - pinOffset.y) * DEGREES_PER_PIXEL,
      lng: coordinates.lng + (offset.x - pinOffset.x) * DEGREES_PER_PIXEL,
    };
    setLastTap({ coordinates: tappedCoordinates, offset });
    onCoordinatesChange?.(tappedCoordinates);
  }

  return (
    <svg
      role="img"
      aria-label={accessibilityLabel}
      width="100%"
      height="100%"
      cursor={onCoordinatesChange && 'crosshair'}
      onClick={onCoordinatesChange && movePin}
    >
      <pattern
        id={patternId}
        width={400}
        height={310}
        patternUnits="userSpaceOnUse"
        patternTransform="rotate(-5)"
      >
        <path d={BUILDINGS_PATH} fill={palette.building} />
        <rect x={156} y={39} width={98} height={44} rx={7} fill={palette.park} />
        <rect x={42} y={172} width={92} height={54} rx={7} fill={palette.park} />
        <path d="M62 200c0-16 22-18 32-12s26 4 22 18-54 14-54-6Z" fill={palette.water} />
        <path d="M30 0v310M266 0v310M0 95h400M0 238h400" stroke={palette.street} strokeWidth={9} />
        <path d="M145 0v310M386 0v310M0 28h400M0 162h400" stroke={palette.street} strokeWidth={5} />
      </pattern>
      <rect width="100%" height="100%" fill={palette.land} />
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
      <svg x="50%" y="50%" overflow="visible">
        <g transform={`translate(${pinOffset.x} ${pinOffset.y})`}>
          <ellipse rx={10} ry={4} fill={palette.pin} opacity={0.2} />
          <path d={PIN_PATH} fill={palette.pin} />
          <circle cy={-27} r={5.5} fill={palette.street} />
        </g>
      </svg>
    </svg>
  );
}
