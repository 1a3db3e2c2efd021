import { create } from 'zustand';

export type ScanListener = (trackingNumber: string) => void;

/** Holds the receiver of the next scan, since route parameters must be serializable. */
const useScanStore = create<{ listener: ScanListener | null }>(() => ({ listener: null }));

export function setScanListener(listener: ScanListener | null): void {
  useScanStore.setState({ listener });
}

export function deliverScan(trackingNumber: string): void {
  useScanStore.getState().listener?.(trackingNumber);
  setScanListener(null);
}
