import type { ErrorReply } from '../../../../shared/contract';

interface Notice {
  /** The name of a symbol in templates/icons.hbs. */
  icon: 'calendar' | 'search' | 'clock' | 'alert';
  title: string;
  text: string;
}

export const closedNotice = (wasPosted: boolean): Notice => ({
  icon: 'calendar',
  title: 'Not taking bookings',
  text: wasPosted
    ? 'Sorry, this form has closed, so your enquiry wasn’t sent. Please message the baker where you found the link.'
    : 'This form is closed for now. Please look again soon, or message the baker where you found the link.',
});

/** A failure in words for a customer, who has never heard of the API. */
export function failureNotice({ code, message }: ErrorReply): Notice {
  switch (code) {
    case 'not_found':
    case 'account_deleted':
      return {
        icon: 'search',
        title: 'We can’t find that page',
        text: 'Check that you have the whole link, or ask your baker to send it again.',
      };
    case 'rate_limited':
      return { icon: 'clock', title: 'The kitchen is a little busy', text: message };
    case 'invalid_request':
    case 'too_large':
      return {
        icon: 'alert',
        title: 'That didn’t reach us properly',
        text: 'It was cut short or too large, so nothing was sent. Please go back and try again.',
      };
    default:
      return {
        icon: 'alert',
        title: 'Something went wrong',
        text: 'The fault is on our side. Please try again in a few minutes.',
      };
  }
}
