// Everything the app needs from the world outside it. An entry point hands these to the root.
import type { ComponentType } from 'react';
import type { SqlConnection } from './db/connection';
import type { Database } from './db/database';
import type { RelayClient } from './relay/relayClient';

/** Paths are relative to the app's own storage, which moves when iOS updates the app. */
export interface FileStore {
  write(path: string, bytes: Uint8Array): Promise<void>;
  read(path: string): Promise<Uint8Array>;
  /** An address that an image or PDF view can load. */
  uriOf(path: string): Promise<string>;
  /** The names in a folder; none if there is no such folder. */
  list(folder: string): Promise<string[]>;
  /** Removes a file or a whole folder, if it is there. */
  remove(path: string): Promise<void>;
  /** Reads a copy that a picker or the image encoder made outside the store. */
  readTemporary(uri: string): Promise<Uint8Array>;
  /** Deletes all such copies, and exported files. */
  clearTemporary(): Promise<void>;
}

export interface Billing {
  /** The price as the store words it, such as "€3.99 a month". */
  getPlan(): Promise<{ price: string }>;
  /** `pending`: the store awaits approval or payment. Rejects if the purchase fails. */
  buy(): Promise<'bought' | 'pending' | 'cancelled'>;
  /** Whether the store account had a purchase to restore. */
  restore(): Promise<boolean>;
  isPremium(): Promise<boolean>;
}

export interface CameraAccess {
  /** Whether the camera may be used, asking first if the system allows that. */
  request(): Promise<boolean>;
  openSettings(): Promise<void>;
}

export interface Connectivity {
  isOnline(): boolean;
  subscribe(onChange: () => void): () => void;
}

export interface PdfViewerProps {
  uri: string;
  onError: () => void;
}

/** What the device itself provides. */
export interface DeviceServices {
  connect(): Promise<SqlConnection>;
  files: FileStore;
  camera: CameraAccess;
  connectivity: Connectivity;
  shareTextFile(name: string, content: string): Promise<void>;
  PdfViewer: ComponentType<PdfViewerProps>;
}

export interface Services extends DeviceServices {
  relay: RelayClient;
  /** Null until store billing is plugged in; purchases are then unavailable. */
  createBilling: ((database: Database) => Billing) | null;
}
