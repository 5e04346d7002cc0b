import { randomUUID } from 'node:crypto';
import {
  dispatchApi,
  driverChatApi,
  type Job,
  type LatLng,
  type Message,
  type Vehicle,
} from '@hantar/core';
import { createClient, type Call } from '@hantar/server';
import { drawProofPhoto } from '@hantar/stand-ins';

/** A driver from outside the demo's fleet, who makes one partner call at a time. */
export class TestDriver {
  readonly driverId = randomUUID();
  readonly call: Call;
  /** The revision of the job that this driver has heard of, if any but the one they took. */
  revision: number | undefined;
  readonly #vehicle: Vehicle;

  constructor(
    { url, driverKey }: { url: string; driverKey: string },
    vehicle: Vehicle = 'motorcycle',
  ) {
    this.call = createClient(url, driverKey);
    this.#vehicle = vehicle;
  }

  take(id: string, from?: LatLng): Promise<Job> {
    const driver = { name: 'Test Driver', plate: 'FBA 1234 T', vehicle: this.#vehicle };
    const body = { driverId: this.driverId, ...driver, from };
    return this.call(dispatchApi.take, { params: { id }, body });
  }

  async dropOut(id: string): Promise<void> {
    await this.call(dispatchApi.dropOut, this.#at(id, 0));
  }

  arrive(id: string, seq: number): Promise<Job> {
    return this.call(dispatchApi.arrive, this.#at(id, seq));
  }

  async upload(id: string, seq: number, image = drawProofPhoto(seq)): Promise<void> {
    const { params, body } = this.#at(id, seq);
    await this.call(dispatchApi.uploadProof, { params, body: { ...body, image } });
  }

  finish(id: string, seq: number, handover?: { pin?: string; receivedBy?: string }): Promise<Job> {
    const { params, body } = this.#at(id, seq);
    return this.call(dispatchApi.finish, { params, body: { ...body, ...handover } });
  }

  async deliver(id: string, seq: number): Promise<Job> {
    await this.upload(id, seq);
    return this.finish(id, seq);
  }

  fail(id: string, seq: number, reason = 'Nobody was in'): Promise<Job> {
    const { params, body } = this.#at(id, seq);
    return this.call(dispatchApi.failDrop, { params, body: { ...body, reason } });
  }

  /** Resolves to whether the server took the fix as this driver's to give. */
  async report(orderId: string, { lat, lng }: LatLng, updatedAt?: string): Promise<boolean> {
    const items = [{ orderId, driverId: this.driverId, lat, lng, heading: 90, updatedAt }];
    const { lostJobs } = await this.call(dispatchApi.reportPositions, { body: { items } });
    return lostJobs.length === 0;
  }

  say(id: string, text: string, clientId: string = randomUUID()): Promise<Message> {
    const body = { driverId: this.driverId, clientId, body: text };
    return this.call(driverChatApi.send, { params: { id }, body });
  }

  #at(
    id: string,
    seq: number,
  ): { params: { id: string; seq: number }; body: { driverId: string; revision?: number } } {
    return { params: { id, seq }, body: { driverId: this.driverId, revision: this.revision } };
  }
}
