import { Controller, Get, HttpStatus, Param, Post, Req, Res } from '@nestjs/common';
import type { Response } from 'express';
import { Public } from '../auth/public.decorator';
import { ApiError } from '../common/api-error';
import { photoType } from '../media/photo';
import { RateLimited } from '../rate-limit/rate-limited.decorator';
import { Visitor } from '../rate-limit/visitor.decorator';
import { EnquiriesService } from './enquiries.service';
import { type FormRequest, readSubmission } from './form/submission';
import { BookingPages } from './pages/booking-pages';
import { answerErrorsWith } from './pages/page-error.filter';
import { ShopsService } from './shops.service';

@Public()
@Controller('b/:slug')
export class BookingController {
  constructor(
    private readonly shops: ShopsService,
    private readonly enquiries: EnquiriesService,
    private readonly pages: BookingPages,
  ) {}

  @Get()
  async showForm(@Param('slug') slug: string, @Res() response: Response): Promise<void> {
    const shop = await this.shops.find(slug);
    // Under `no-store`, some browsers forget what was typed when the visitor comes back.
    response.set('Cache-Control', 'private, no-cache');
    response.send(shop.isOpen ? this.pages.form(shop) : this.pages.closed(shop));
  }

  @Post()
  @RateLimited('bookingAttempts')
  async submit(
    @Param('slug') slug: string,
    @Visitor() visitor: string,
    @Req() request: FormRequest,
    @Res() response: Response,
  ): Promise<void> {
    const shop = await this.shops.find(slug);
    if (!shop.isOpen) {
      response.status(HttpStatus.FORBIDDEN).send(this.pages.closed(shop, { wasPosted: true }));
      return;
    }
    const { attempt, booking } = await readSubmission(request, shop);
    if (!booking) {
      response.status(HttpStatus.BAD_REQUEST).send(this.pages.form(shop, attempt));
      return;
    }
    answerErrorsWith(response, failure => this.pages.form(shop, attempt, failure));
    await this.enquiries.take(shop, booking, visitor);
    response.redirect(HttpStatus.SEE_OTHER, `${this.pages.pathOf(shop)}/thanks`);
  }

  @Get('thanks')
  async showThanks(@Param('slug') slug: string): Promise<string> {
    return this.pages.thanks(await this.shops.find(slug));
  }

  @Get('logo')
  async showLogo(@Param('slug') slug: string, @Res() response: Response): Promise<void> {
    const logo = await this.shops.readLogo(await this.shops.find(slug));
    if (!logo) throw new ApiError('not_found', 'This business has no logo.');
    response
      .set('Cache-Control', 'public, max-age=600')
      // Link previews show it on other sites.
      .set('Cross-Origin-Resource-Policy', 'cross-origin')
      .type(photoType(logo))
      .send(logo);
  }
}
