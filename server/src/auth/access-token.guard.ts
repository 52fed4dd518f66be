import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { AuthGuard } from '@nestjs/passport';
import { OPEN_TO_ALL } from './public.decorator';

@Injectable()
export class AccessTokenGuard extends AuthGuard('jwt') {
  constructor(private readonly reflector: Reflector) {
    super();
  }

  override canActivate(context: ExecutionContext): ReturnType<CanActivate['canActivate']> {
    const route = [context.getHandler(), context.getClass()];
    return (
      this.reflector.getAllAndOverride<boolean>(OPEN_TO_ALL, route) || super.canActivate(context)
    );
  }
}
