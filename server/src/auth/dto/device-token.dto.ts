import { IsString } from 'class-validator';

export class DeviceTokenDto {
  @IsString()
  refreshToken!: string;
}
