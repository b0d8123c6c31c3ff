import { act, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';

import type { Camera, PermissionStatus, ScannerViewProps } from '@/services/types';

export class FakeCamera implements Camera {
  permission: PermissionStatus = 'granted';
  /** The props of the scanner view while it is mounted. */
  view: ScannerViewProps | undefined;

  getPermission = async () => this.permission;

  requestPermission = async () => this.permission;

  ScannerView = createScannerView((props) => (this.view = props));

  /** Delivers `frameCount` frames with the same QR code, before React can render in between. */
  async showQrCode(text: string, frameCount = 1): Promise<void> {
    const view = await this.waitForView();
    await act(async () => {
      for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) view.onScan(text);
    });
  }

  /** Resolves with the props of the scanner view once it is mounted. */
  waitForView(): Promise<ScannerViewProps> {
    return waitFor(() => {
      if (!this.view) throw new Error('no scanner view is mounted');
      return this.view;
    });
  }
}

function createScannerView(setView: (props: ScannerViewProps | undefined) => void) {
  return function ScannerView(props: ScannerViewProps) {
    useEffect(() => {
      setView(props);
      return () => setView(undefined);
    }, [props]);
    return null;
  };
}
