import type { Marker } from 'maplibre-gl';
import { use, useLayoutEffect, useRef, useState } from 'react';
import { createPortal } from 'react-dom';

import { BrowserMapContext } from './browserMap';
import type { MapPinProps } from './engine';

export const MapPin = ({ at, label, anchor, drop = 0, level, onPress, children }: MapPinProps) => {
  const opened = use(BrowserMapContext);
  const [element] = useState(() => document.createElement('div'));
  const marker = useRef<Marker>(null);

  useLayoutEffect(() => {
    if (!opened) return;
    const added = new opened.Marker({ element, anchor }).setLngLat([0, 0]).addTo(opened.map);
    marker.current = added;
    return () => void added.remove();
  }, [opened, element, anchor]);

  const pressable = onPress !== undefined;
  useLayoutEffect(() => {
    marker.current?.setOffset([0, drop]).setLngLat([at.lng, at.lat]);
    element.style.setProperty('z-index', String(level));
    element.style.setProperty('pointer-events', pressable ? 'auto' : 'none');
  }, [opened, element, anchor, at.lat, at.lng, drop, level, pressable]);

  return createPortal(
    pressable ? (
      <button
        type="button"
        aria-label={label}
        onClick={onPress}
        className="block active:opacity-70"
      >
        {children}
      </button>
    ) : (
      <div role="img" aria-label={label}>
        {children}
      </div>
    ),
    element
  );
};
