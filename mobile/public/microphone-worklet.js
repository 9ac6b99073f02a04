// Hands a microphone's samples to the page a twentieth of a second at a time. It is a file of its
// own because the page's security policy runs no script from a blob.
registerProcessor(
  'microphone',
  class extends AudioWorkletProcessor {
    batch = [];

    process([[samples = []]]) {
      this.batch.push(...samples);
      if (this.batch.length >= sampleRate / 20) {
        this.port.postMessage(Float32Array.from(this.batch.splice(0)));
      }
      return true;
    }
  }
);
