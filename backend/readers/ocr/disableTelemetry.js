// ONNX Runtime collects telemetry unless this variable is set before it loads. A worker thread changes only its
// own copy of the environment, so the main thread must import this module before it starts one.
process.env.ORT_DISABLE_TELEMETRY = '1';
