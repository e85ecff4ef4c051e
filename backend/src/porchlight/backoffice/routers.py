from porchlight.backoffice import ads, audit, chatrooms, members, queue, reports, sign_in

BACKOFFICE_ROUTERS = [module.router for module in (sign_in, queue, reports, members, audit, ads, chatrooms)]
