/** `FrameHandle.payload` on iOS and Android. */
export interface NativeFramePayload {
  kind: 'pixels';
  /**
   * Tightly packed, opaque RGBA that spans its whole buffer. The array is never refilled, because
   * react-native-worklets caches a serialised value by identity.
   */
  pixels: Uint8Array;
}
