// React's development build records a stack trace for each element, and Jest raises the limit to 100.
Error.stackTraceLimit = 10;
