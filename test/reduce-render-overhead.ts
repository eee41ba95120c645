// React's development build records a stack trace for each element, and Jest raises the limit to 100.
Error.stackTraceLimit = 10;

// React reads this clock for each component, and React Native's preset records each call in a mock.
performance.now = Date.now;
