import { readParts, writeDirective, writeParts } from './form-text.ts';

export interface CardForm {
  front: string;
  back: string;
}

export function readCard(body: string): CardForm | undefined {
  const parts = readParts(body, ['back']);
  return parts && { front: parts.opening, back: parts.textOf('back') };
}

export function writeCard({ front, back }: CardForm): string {
  return writeParts(front, writeDirective('back', back));
}

export interface VideoForm {
  address: string;
  channel: string;
}

export function readVideo(body: string): VideoForm | undefined {
  const parts = readParts(body, ['youtube', 'channel']);
  return parts?.opening === '' ? { address: parts.textOf('youtube'), channel: parts.textOf('channel') } : undefined;
}

export function writeVideo({ address, channel }: VideoForm): string {
  return writeParts(writeDirective('youtube', address), writeDirective('channel', channel));
}
