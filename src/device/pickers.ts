// What Expo does alike on a phone and in a browser.
import { LIMITS } from '@bunting/core';
import { Camera } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import type { PickedFile } from './media';

export const PHOTO_QUALITY = 0.85;

interface Size {
  width: number;
  height: number;
}

export async function askForCamera(): Promise<boolean> {
  return (await Camera.requestCameraPermissionsAsync()).granted;
}

export async function chooseDocument(type: string[]): Promise<PickedFile | undefined> {
  // Android lets the app read the original, and in Expo Go not the copy.
  const copyToCacheDirectory = Platform.OS !== 'android';
  const [asset] = (await getDocumentAsync({ type, copyToCacheDirectory, base64: false })).assets ?? [];
  if (!asset) return undefined;
  const { uri, name, mimeType, size } = asset;
  return { uri, name, mime: mimeType || 'application/octet-stream', sizeBytes: size };
}

export function choosePdf(): Promise<PickedFile | undefined> {
  return chooseDocument(['application/pdf']);
}

export function withinSizeLimit({ width, height }: Size): Size {
  const scale = Math.min(1, LIMITS.imageLongSide / Math.max(width, height));
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}
