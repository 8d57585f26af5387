/** The JSON-serialisable part of the renderer's tracking state, which a capture stores. */
export interface TrackingSnapshot {
  exposureGain: number;
  /** 0 without a person, 1 with one, and between them during the cross-fade. */
  personPresence: number;
}
