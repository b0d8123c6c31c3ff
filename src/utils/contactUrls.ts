import { Platform } from 'react-native';

export function createPhoneUrl(phone: string): string {
  // The trunk prefix in "+49 (0)30 …" is not dialled after a country code.
  const dialledText = phone.includes('+') ? phone.replace('(0)', '') : phone;
  return `tel:${dialledText.replace(/[^\d+]/g, '')}`;
}

export const createMailUrl = (email: string): string =>
  `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;

export function createMapsUrl(address: string): string {
  const query = encodeURIComponent(address);
  return Platform.OS === 'ios' ? `maps://?q=${query}` : `geo:0,0?q=${query}`;
}
