import { readBiometricFlag, removeBiometricFlag, writeBiometricFlag } from './biometricFlag';
import { computePinHash } from './pin';
import type { PinAttempts } from './pinAttempts';
import type { BiometricPrompt, Device } from '../../device/types';
import type { Profile } from '../../domain/records';

const IDLE_TIMEOUT_MS = 120_000;

export interface PrivateSpaceOptions {
  uid: string;
  device: Pick<Device, 'cryptography' | 'biometrics' | 'secureStorage' | 'setPreviewCovered'>;
  attempts: PinAttempts;
  getProfile: () => Profile | null;
  onChange: (state: { isUnlocked: boolean }) => void;
}

/** The lock of the private space. Nothing here needs a connection. */
export class PrivateSpace {
  readonly attempts: PinAttempts;
  private isUnlocked = false;
  private isInForeground = true;
  private isPreviewCovered = false;
  private exemptionEndTime = 0;
  private lastActivityTime = 0;
  private idleTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: PrivateSpaceOptions) {
    this.attempts = options.attempts;
  }

  /** Counts as an attempt, and resolves to false during a lockout. It does not unlock. */
  verifyPin(pin: string): Promise<boolean> {
    return this.attempts.runAttempt(async () => {
      const { getProfile, device } = this.options;
      const profile = getProfile();
      if (!profile?.pinSalt) return false;
      return (await computePinHash(device.cryptography, profile.pinSalt, pin)) === profile.pinHash;
    });
  }

  /** For a caller that has verified the user. It does nothing if the app has left meanwhile. */
  unlock(): void {
    if (this.isInForeground) this.setUnlocked(true);
  }

  lock(): void {
    this.setUnlocked(false);
  }

  async unlockWithBiometrics(prompt: BiometricPrompt): Promise<boolean> {
    if (this.attempts.getLockoutSeconds() > 0 || !(await this.isBiometricsEnabled())) return false;
    if (!(await this.options.device.biometrics.authenticate(prompt))) return false;
    // Android can deliver the prompt's result before the app is back in the foreground.
    this.setUnlocked(true);
    await this.attempts.clear();
    return true;
  }

  async isBiometricsEnabled(): Promise<boolean> {
    const { device, uid, getProfile } = this.options;
    const pinSalt = getProfile()?.pinSalt;
    return pinSalt ? readBiometricFlag(device.secureStorage, uid, pinSalt) : false;
  }

  async setBiometricsEnabled(isEnabled: boolean): Promise<void> {
    const { device, uid, getProfile } = this.options;
    const pinSalt = getProfile()?.pinSalt;
    if (isEnabled && pinSalt) await writeBiometricFlag(device.secureStorage, uid, pinSalt);
    else await removeBiometricFlag(device.secureStorage, uid);
  }

  /** Restarts the idle timeout. */
  recordActivity(): void {
    this.lockIfIdle();
    if (this.isUnlocked) this.restartIdleTimer();
  }

  /**
   * For the camera, the share sheet and system prompts, which send the app to the background. The
   * idle timeout still applies.
   */
  async runWithoutLocking<Result>(action: () => Promise<Result>): Promise<Result> {
    // The exemption expires, because Android can destroy the activity and never settle `action`.
    this.exemptionEndTime = Date.now() + IDLE_TIMEOUT_MS;
    try {
      return await action();
    } finally {
      this.exemptionEndTime = 0;
      this.lockIfIdle();
    }
  }

  handleForegroundChange(isInForeground: boolean): void {
    this.isInForeground = isInForeground;
    if (!isInForeground && Date.now() >= this.exemptionEndTime) this.lock();
    this.lockIfIdle();
    this.updatePreviewCover();
  }

  close(): void {
    this.isInForeground = false;
    this.lock();
    this.setPreviewCovered(false);
  }

  private setUnlocked(isUnlocked: boolean): void {
    if (isUnlocked) this.restartIdleTimer();
    else clearTimeout(this.idleTimer);
    if (isUnlocked === this.isUnlocked) return;
    this.isUnlocked = isUnlocked;
    this.options.onChange({ isUnlocked });
    this.updatePreviewCover();
  }

  private restartIdleTimer(): void {
    this.lastActivityTime = Date.now();
    clearTimeout(this.idleTimer);
    this.idleTimer = setTimeout(() => this.lock(), IDLE_TIMEOUT_MS);
  }

  /** Timers are suspended in the background, so the clock is checked too. */
  private lockIfIdle(): void {
    if (Date.now() - this.lastActivityTime >= IDLE_TIMEOUT_MS) this.lock();
  }

  /** The system may take its snapshot before a lock has rendered, so the cover stays until resume. */
  private updatePreviewCover(): void {
    if (this.isUnlocked || this.isInForeground) this.setPreviewCovered(this.isUnlocked);
  }

  private setPreviewCovered(isCovered: boolean): void {
    if (isCovered === this.isPreviewCovered) return;
    this.isPreviewCovered = isCovered;
    this.options.device
      .setPreviewCovered(isCovered)
      .catch((error: unknown) => console.error('Setting the preview cover failed', error));
  }
}
