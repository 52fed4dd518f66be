import '../../test/support/seedProperties';

jest.setTimeout(60_000);
