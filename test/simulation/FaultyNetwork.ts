/** Injects network faults between one device and the real server. */

import { setTimeout as sleep } from 'node:timers/promises';

export const NETWORK_FAULT_WEIGHTS = {
  lostRequest: 3,
  lostResponse: 4,
  concurrentDuplicate: 3,
  delayedDuplicate: 3,
  delayedRequest: 2,
  delayedResponse: 3,
  captivePortal: 2,
};
const NO_FAULT_WEIGHT = 80;

const STALE_POLL_PROBABILITY = 0.6;
const DELAYED_DELIVERY_PROBABILITY = 0.05;
const MAX_RESPONSE_DELAY_MS = 120;
const CAPTIVE_PORTAL_STATUSES = [200, 401, 403, 511];

export class NetworkError extends Error {}

async function fetchBuffered({ url, init }, responseDelayMs) {
  const response = await fetch(url, init);
  if (responseDelayMs > 0) await sleep(responseDelayMs);
  return { body: await response.text(), status: response.status, headers: response.headers };
}

function createResponse({ body, status, headers }) {
  return new Response(body, { status, headers });
}

export class FaultyNetwork {
  #faultsEnabled = true;
  #delayedRequests = [];
  #inFlightRequests = new Set();
  #lastPoll;

  constructor(random, recorder) {
    this.random = random;
    this.recorder = recorder;
  }

  async sendRequest(url, init) {
    const request = { url, init };
    if (!this.#faultsEnabled) return createResponse(await this.#deliverRequest(request));
    if (this.random.nextBoolean(DELAYED_DELIVERY_PROBABILITY)) this.#deliverDelayedRequest();

    // A proxy that ignores Cache-Control replays its last response to the same poll.
    if (this.#lastPoll?.url === url && this.random.nextBoolean(STALE_POLL_PROBABILITY)) {
      this.recorder.incrementCounter('stalePoll');
      return createResponse(this.#lastPoll.response);
    }

    const fault = this.random.pickWeightedKey({
      noFault: NO_FAULT_WEIGHT,
      ...NETWORK_FAULT_WEIGHTS,
    });
    this.recorder.incrementCounter(fault);
    return createResponse(await this.#injectFault(fault, request));
  }

  /** Resolves once every delayed or in-flight request has been answered by the server. */
  async disableFaults() {
    this.#faultsEnabled = false;
    for (const request of this.#delayedRequests.splice(0)) await this.#deliverRequest(request);
    await Promise.all(this.#inFlightRequests);
  }

  async #injectFault(fault, request) {
    switch (fault) {
      case 'lostRequest':
        throw new NetworkError(fault);
      case 'lostResponse':
        await this.#deliverRequest(request);
        throw new NetworkError(fault);
      case 'concurrentDuplicate':
        return Promise.race([this.#deliverRequest(request), this.#deliverRequest(request)]);
      case 'delayedDuplicate':
        this.#delayedRequests.push(request);
        return this.#deliverRequest(request);
      case 'delayedRequest':
        this.#delayedRequests.push(request);
        throw new NetworkError(fault);
      case 'delayedResponse':
        return this.#deliverRequest(request, this.random.nextInteger(MAX_RESPONSE_DELAY_MS));
      case 'captivePortal':
        return {
          body: '<h1>Wi-Fi login</h1>',
          status: this.random.pickItem(CAPTIVE_PORTAL_STATUSES),
        };
      default:
        return this.#deliverRequest(request);
    }
  }

  /** Delivers a random delayed request, if there is one. Nothing reads its response. */
  #deliverDelayedRequest() {
    if (this.#delayedRequests.length === 0) return;
    const index = this.random.nextInteger(this.#delayedRequests.length - 1);
    const [request] = this.#delayedRequests.splice(index, 1);
    void this.#deliverRequest(request);
  }

  async #deliverRequest(request, responseDelayMs = 0) {
    const delivery = fetchBuffered(request, responseDelayMs);
    this.#inFlightRequests.add(delivery);
    const response = await delivery.finally(() => this.#inFlightRequests.delete(delivery));
    if (request.init.method === 'GET' && response.status === 200) {
      this.#lastPoll = { url: request.url, response };
    }
    return response;
  }
}
