import {
  Body,
  Controller,
  Get,
  Param,
  Post,
  StreamableFile,
  UploadedFile,
  UseGuards,
  UseInterceptors,
} from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { WritableGuard } from '../account/writable.guard';
import { type Caller, SignedIn } from '../auth/caller';
import { ApiError } from '../common/api-error';
import { RateLimited } from '../rate-limit/rate-limited.decorator';
import { MediaIdDto } from './dto/media-id.dto';
import { UploadDto } from './dto/upload.dto';
import { MediaStore } from './media-store';
import { photoType, preparePhoto } from './photo';
import { PhotoUploadInterceptor } from './photo-upload.interceptor';

@Controller('media')
export class MediaController {
  constructor(
    private readonly manager: EntityManager,
    private readonly store: MediaStore,
  ) {}

  @Post()
  @UseGuards(WritableGuard)
  @RateLimited('uploads')
  @UseInterceptors(PhotoUploadInterceptor)
  async upload(
    @SignedIn() { account }: Caller,
    @Body() { id }: UploadDto,
    @UploadedFile() file?: Express.Multer.File,
  ): Promise<{ url: string }> {
    if (!file) throw new ApiError('invalid_request', 'Attach the photo as “file”.');
    const photo = await preparePhoto(file.buffer);
    const url = await this.manager.transaction(manager =>
      this.store.save(manager, account.businessId, id, photo),
    );
    return { url };
  }

  @Get(':id')
  async download(
    @SignedIn() { account }: Caller,
    @Param() { id }: MediaIdDto,
  ): Promise<StreamableFile> {
    const photo = await this.store.read(account.businessId, id);
    if (!photo) throw new ApiError('not_found', 'That photo hasn’t been uploaded.');
    return new StreamableFile(photo, { type: photoType(photo) });
  }
}
