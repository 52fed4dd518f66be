import '../../test/support/seedProperties';

jest.setTimeout(60_000);

// A server that runs from its source starts its photo decoder from source too.
process.env.NODE_OPTIONS = '--require tsx/cjs';
