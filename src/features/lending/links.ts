import type { Href } from 'expo-router';
import type { Subject } from '@/core/lending/attention';
import type { ScanMode } from '@/core/lending/scan';

export function sessionHref(id: string): Href {
  return `/session/${id}`;
}

export function scanHref(id: string, mode: ScanMode): Href {
  return `/session/${id}/scan?mode=${mode}`;
}

export function attentionHref(subject: Subject): Href {
  return { pathname: '/attention', params: { ...subject } };
}
