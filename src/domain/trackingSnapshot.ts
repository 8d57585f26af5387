import type { GlowId } from './effects';

/** Red, green and blue, each from 0 to 1. */
export type RgbColor = [number, number, number];

/** A glow particle at its last update. Positions are fractions of the visible picture. */
export interface Particle {
  x: number;
  y: number;
  /** Values at the update before, from which rendering interpolates. */
  previousX: number;
  previousY: number;
  previousOpacity: number;
  /** Falls to 0 after the particle loses its edge. */
  opacity: number;
  /** The elapsed fraction of `lifetimeMs`. */
  age: number;
  lifetimeMs: number;
  randomSeed: number;
  /** The direction along its edge. */
  edgeAngleRadians: number;
  color: RgbColor;
  /** Luminance samples around the spawn position, by which the particle follows its edge. */
  template: number[];
}

export interface ParticleField {
  glowId: GlowId;
  /** Effect time of the last update. */
  timeMs: number;
  particles: Particle[];
}

/** The JSON-serialisable part of the renderer's tracking state, which a capture stores. */
export interface TrackingSnapshot {
  exposureGain: number;
  /**
   * 0 without a person, 1 with one, and between them during the cross-fade. Null while no person
   * mask is computed.
   */
  personPresence: number | null;
  /** Absent while the glow is off. */
  particleField?: ParticleField;
}
