import { Catch } from '@nestjs/common';
import type { Response } from 'express';
import type { ErrorReply } from '../../../../shared/contract';
import { ErrorReplyFilter } from '../../common/error-reply.filter';
import { BookingPages } from './booking-pages';

type ErrorPage = (failure: ErrorReply) => string;

const chosenPages = new WeakMap<Response, ErrorPage>();

const PAGE_ADDRESS = /^\/b([/?]|$)/i;

/** Whatever fails from here on is shown on this page, in place of the plain notice. */
export function answerErrorsWith(response: Response, page: ErrorPage): void {
  chosenPages.set(response, page);
}

/** Answers every failure under /b with a page, even one that reaches no route. */
@Catch()
export class PageErrorFilter extends ErrorReplyFilter {
  constructor(private readonly pages: BookingPages) {
    super();
  }

  protected override send(response: Response, reply: ErrorReply): void {
    if (!PAGE_ADDRESS.test(response.req.originalUrl)) super.send(response, reply);
    else response.send(chosenPages.get(response)?.(reply) ?? this.pages.failure(reply));
  }
}
