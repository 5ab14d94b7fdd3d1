from cornerflag.core.schemas import ResponseModel


class CalendarSubscriptionResponse(ResponseModel):
    url: str
