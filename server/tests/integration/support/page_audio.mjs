// Runs before a page's own scripts: its microphone sends a tone, and what it receives is kept.
function installTestAudio({ toneFrequency, toneAmplitude }) {
  const context = new AudioContext({ sampleRate: 8000 });
  let heardBytes = [];

  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    // The real request grants the permission without which Chromium hides its ICE addresses.
    (await getUserMedia(constraints)).getTracks().forEach((track) => track.stop());
    // Noise suppression would remove a steady tone from the fake device.
    const oscillator = new OscillatorNode(context, { frequency: toneFrequency });
    const microphone = new MediaStreamAudioDestinationNode(context);
    oscillator.connect(new GainNode(context, { gain: toneAmplitude / 32768 })).connect(microphone);
    oscillator.start();
    return microphone.stream;
  };

  const recorder = context.createScriptProcessor(1024, 1, 1);
  recorder.connect(context.destination);
  recorder.onaudioprocess = ({ inputBuffer }) => {
    const samples = Int16Array.from(inputBuffer.getChannelData(0), (value) => value * 32767);
    heardBytes.push(String.fromCharCode(...new Uint8Array(samples.buffer)));
  };

  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration) {
      super(configuration);
      this.addEventListener('track', ({ track }) => {
        const stream = new MediaStream([track]);
        // Chromium decodes a remote track only while a media element plays it.
        this.player = Object.assign(new Audio(), { srcObject: stream, autoplay: true });
        this.source = context.createMediaStreamSource(stream);
        this.source.connect(recorder);
      });
    }
  };

  window.takeHeardAudio = () => {
    const audio = btoa(heardBytes.join(''));
    heardBytes = [];
    return audio;
  };
}

installTestAudio(window.testAudioOptions);
