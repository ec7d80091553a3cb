import type { CameraProps } from '@/lib/device/documents-camera';
import { useEffect, useImperativeHandle, useState, type ReactNode } from 'react';
import { convertCanvasToJpeg } from './local-documents';

function drawSpecimenCard(): HTMLCanvasElement {
  const canvas = Object.assign(document.createElement('canvas'), { width: 1200, height: 1600 });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('the canvas has no 2d context');

  context.fillStyle = '#4A4238';
  context.fillRect(0, 0, 1200, 1600);
  context.fillStyle = '#FBF8EE';
  context.fillRect(100, 480, 1000, 640);
  context.fillStyle = '#DDD6C1';
  [620, 820, 480, 700].forEach((width, index) =>
    context.fillRect(170, 700 + index * 90, width, 36),
  );
  context.fillStyle = '#1D5247';
  context.font = 'bold 72px sans-serif';
  context.fillText('SPECIMEN CARD', 170, 620);
  return canvas;
}

/** A viewfinder that always shows a drawn card. */
export function FakeCamera({ ref, onReady }: CameraProps): ReactNode {
  const [canvas] = useState(drawSpecimenCard);
  useImperativeHandle(ref, () => ({ takePhoto: () => convertCanvasToJpeg(canvas) }));
  useEffect(onReady, [onReady]);
  return <img alt="" src={canvas.toDataURL('image/jpeg')} width="100%" />;
}
