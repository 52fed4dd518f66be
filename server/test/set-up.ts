import '../../test/support/seedProperties';

// A server that runs from its source starts its photo decoder from source too.
process.env.NODE_OPTIONS = '--require tsx/cjs';
